import { useMemo, useState } from 'react';

import { usePanelActions } from '../../context/PanelsContext';
import type { Panel } from '../../core/panel/schema';
import { DEFAULT_SKETCH_OPTIONS, generateSketch } from '../../core/sketch';
import { exampleSketchFor } from '../../core/sketch/exampleSketch';
import { useShare } from '../../hooks/useShare';

/** With a text type, some apps that receive the file add .txt to its name. */
const MIME_TYPE = 'application/octet-stream';

function useField<Value>(initial: Value) {
  const [value, set] = useState(initial);
  return { value, set: (next: Value) => set(next) };
}

/** The options of the sketch screen, and the sketch that they give. */
export function useSketch(panel: Panel) {
  const { save } = usePanelActions();
  const shareFile = useShare();
  const board = useField(DEFAULT_SKETCH_OPTIONS.board);
  const stopOnSilence = useField(DEFAULT_SKETCH_OPTIONS.stopOnSilence);
  const wantsExample = useField(true);

  const generated = useMemo(
    () => generateSketch(panel, { board: board.value, stopOnSilence: stopOnSilence.value }),
    [panel, board.value, stopOnSilence.value],
  );
  const matchingExample = useMemo(() => exampleSketchFor(panel), [panel]);
  // The examples are written for the module on pins 0 and 1.
  const offeredExample = board.value === 'uno' ? matchingExample : null;
  const example = wantsExample.value ? offeredExample : null;
  const { fileName, source } = example ?? generated;
  const changesHeartbeat = !example && generated.heartbeat !== panel.heartbeat;

  const share = () => {
    if (changesHeartbeat) {
      save({ ...panel, heartbeat: generated.heartbeat, updatedAt: new Date().toISOString() });
    }
    void shareFile({ name: fileName, mimeType: MIME_TYPE, text: source });
  };

  return {
    board,
    stopOnSilence,
    wantsExample,
    offeredExample,
    example,
    generated,
    fileName,
    source,
    changesHeartbeat,
    share,
  };
}

export type SketchState = ReturnType<typeof useSketch>;
