import type { z } from 'zod';

import * as field from './fields';
import { canvasOf, keepInside } from './geometry';
import { itemSchema } from './itemSchema';
import { LIMITS } from './limits';
import { receiveSettings } from './receiveSettings';

export const SCHEMA_VERSION = 1;

export const nameSchema = field.text(LIMITS.nameLength).trim().min(1, 'must not be empty');

export const linkSettingsSchema = field.group({
  terminator: field.oneOf(['LF', 'CR', 'CRLF']),
  throttleMs: field.whole(0, 1000),
  autoReconnect: field.flag,
  baudRate: field.whole(9600, 115_200).default(9600),
  terminateButtons: field.flag.default(true),
  heartbeat: field
    .group({
      message: field.message.min(1, 'must not be empty'),
      everyMs: field.whole(100, 5000),
      terminate: field.flag.default(true),
    })
    .nullable()
    .default(null),
  ...receiveSettings,
});

const canvasSide = field.whole(LIMITS.canvasSide.min, LIMITS.canvasSide.max);

/** What the screens call an interface. The word is taken in TypeScript, so the code says panel. */
export const panelSchema = field
  .group({
    schemaVersion: field.whole(SCHEMA_VERSION, SCHEMA_VERSION),
    id: field.recordId,
    name: nameSchema,
    createdAt: field.timestamp,
    updatedAt: field.timestamp,
    canvasWidth: canvasSide,
    canvasHeight: canvasSide,
    orientation: field.oneOf(['portrait', 'landscape']),
    ...linkSettingsSchema.shape,
    lastDeviceAddress: field.text(LIMITS.recordIdLength).nullable(),
    items: field.list(itemSchema, 0, LIMITS.items),
  })
  .transform((panel) => ({
    ...panel,
    items: panel.items.map((item) => keepInside(item, canvasOf(panel))),
  }));

export type Panel = z.output<typeof panelSchema>;
export type LinkSettings = z.output<typeof linkSettingsSchema>;
export type Orientation = Panel['orientation'];

export const DEFAULT_LINK_SETTINGS = linkSettingsSchema.parse({
  terminator: 'LF',
  throttleMs: 50,
  autoReconnect: true,
});
