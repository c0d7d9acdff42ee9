import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinScreen } from '@/components/join/join-screen';
import { formatCopyLink } from '@/lib/sharing';

export default function JoinRoute(): ReactElement {
  const { invite, copy, check } = useLocalSearchParams();
  // A parameter that the link repeats arrives as an array.
  const text = copy ? formatCopyLink(String(copy), String(check ?? '')) : invite?.toString();
  return <JoinScreen key={text} initialText={text} />;
}
