import { ioOf } from './itemIo';
import type { Item } from './itemSchema';

const exampleLine = ({ id, example }: { id: string; example: string }) => `${id} ${example}`;

/** Such as "Sends" and `sp 128`. */
export function wireExampleOf(item: Item): { verb: string; lines: string[] } {
  const { sends, listensFor } = ioOf(item);
  const verb = sends ? 'Sends' : 'Listens for';
  const lines =
    sends?.kind === 'messages'
      ? [sends.press, sends.release].filter(Boolean)
      : (sends?.fields ?? listensFor).map(exampleLine);
  return { verb: lines.length > 0 ? verb : `${verb} nothing`, lines };
}
