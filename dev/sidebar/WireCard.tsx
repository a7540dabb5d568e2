import { useState } from 'react';

import { toBytes } from '../../src/core/protocol/utf8';
import { standIns } from '../standIns';
import { Card } from './Card';
import { useLive } from './useLive';

const { link } = standIns;
const WRITES_SHOWN = 4;

const look = () => ({
  linked: link.connected,
  // Quoted as JSON, a write shows its terminators.
  heard: link.writes.slice(-WRITES_SHOWN).map(({ text }) => JSON.stringify(text)),
});

/** The module's side of the link: the last writes that it heard, and a line for it to say. */
export function WireCard() {
  const { linked, heard } = useLive(look);
  const [line, setLine] = useState('');

  return (
    <Card title="At the module">
      <pre className="heard">{linked ? heard.join('\n') || 'Nothing heard yet' : 'No link'}</pre>
      <form
        className="inject"
        onSubmit={(event) => {
          event.preventDefault();
          link.push(toBytes(`${line}\r\n`));
        }}
      >
        <input
          aria-label="Line to inject"
          placeholder="range 18"
          spellCheck={false}
          value={line}
          onChange={({ target }) => setLine(target.value)}
        />
        <button disabled={!linked}>Inject</button>
      </form>
    </Card>
  );
}
