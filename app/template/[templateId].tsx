import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TemplatePreviewScreen } from '@/components/templates/template-preview-screen';

export default function TemplatePreviewRoute(): ReactElement {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplatePreviewScreen templateId={templateId} />;
}
