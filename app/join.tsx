import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { JoinScreen } from '@/components/join/join-screen';
import { formatCopyLink } from '@/lib/sharing';

export default function JoinRoute(): ReactElement {
  const { invite, copy, check } = useLocalSearchParams();
  // A parameter that the link repeats arrives as an array.
  const inviteUrl = invite?.toString();
  const copyLink = copy ? formatCopyLink(String(copy), String(check ?? '')) : undefined;
  return <JoinScreen key={copyLink ?? inviteUrl} inviteUrl={inviteUrl} copyLink={copyLink} />;
}
