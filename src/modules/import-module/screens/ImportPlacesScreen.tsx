import { useState, type ReactElement } from 'react';

import { ImportDone } from '../components/ImportDone';
import { ImportGuide } from '../components/ImportGuide';
import { ImportReview } from '../components/ImportReview';
import { usePlaceFile } from '../hooks/usePlaceFile';
import type { ImportResult } from '../services/place-import-service';

export function ImportPlacesScreen(): ReactElement {
  const { preview, problem, isReading, chooseFile, closeFile } = usePlaceFile();
  const [result, setResult] = useState<ImportResult | null>(null);

  function resetImport(): void {
    closeFile();
    setResult(null);
  }

  if (result) return <ImportDone result={result} onImportAnother={resetImport} />;
  if (preview) return <ImportReview preview={preview} onImported={setResult} onClose={closeFile} />;
  return <ImportGuide problem={problem} isReading={isReading} onChooseFile={chooseFile} />;
}
