import type { ReactElement } from 'react';
import { ExercisePicker } from '@/components/training/exercises/ExercisePicker';
import { ImportStart } from '@/components/transfer/import/ImportStart';
import { ImportSteps } from '@/components/transfer/import/ImportSteps';
import { useImportFile } from '@/hooks/transfer/use-import-file';

export default function ImportScreen(): ReactElement {
  const file = useImportFile();
  if (!file.source || file.source.kind === 'shared') return <ImportStart file={file} />;
  return <ImportSteps source={file.source} Picker={ExercisePicker} onClose={file.close} />;
}
