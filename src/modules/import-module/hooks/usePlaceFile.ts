import { useState } from 'react';

import { strings } from '@/constants/translations/en';
import { useRuntime } from '@/context/runtime';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';

import { previewImport, type ImportPreview } from '../services/place-import-service';
import { PlaceFileError, type FileProblem } from '../utils/place-file-error';

interface PlaceFile {
  preview: ImportPreview | null;
  /** Why the last file was refused. */
  problem: FileProblem | null;
  isReading: boolean;
  chooseFile(): Promise<void>;
  closeFile(): void;
}

export function usePlaceFile(): PlaceFile {
  const runtime = useRuntime();
  const [preview, setPreview] = useState<ImportPreview | null>(null);
  const [problem, setProblem] = useState<FileProblem | null>(null);
  const { isRunning, runExclusive } = useExclusiveAction();

  async function readChosenFile(): Promise<void> {
    const document = await runtime.pickDocument();
    if (!document) return;
    setProblem(null);
    setPreview(await previewImport(runtime, document));
  }

  return {
    preview,
    problem,
    isReading: isRunning,
    chooseFile: () =>
      runExclusive(() =>
        readChosenFile().catch((error: unknown) =>
          setProblem(
            error instanceof PlaceFileError ? error.problem : strings.placeImport.errors.unreadable,
          ),
        ),
      ),
    closeFile: () => setPreview(null),
  };
}
