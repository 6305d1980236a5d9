import { z } from 'zod';

import { MAX_BIN_NOTE_LENGTH, MAX_NAME_LENGTH } from '../../constants/limits';
import { createTextSchema, nameSchema } from '../validation';

export const binSchema = z.object({
  name: nameSchema,
  note: createTextSchema(MAX_BIN_NOTE_LENGTH)
    .nullish()
    .transform((note) => note || null),
});

const ROW_LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

export const MAX_CABINET_ROW_COUNT = ROW_LETTERS.length;
export const MAX_CABINET_COLUMN_COUNT = 50;
export const MAX_CABINET_NAME_LENGTH = MAX_NAME_LENGTH - ' Z50'.length;

/** The bin names of a cabinet, row by row: A1, A2, … F8, each after `cabinetName` if there is one. */
export function createCabinetBinNames({ cabinetName, rowCount, columnCount }) {
  return ROW_LETTERS.slice(0, rowCount).flatMap((letter) =>
    Array.from({ length: columnCount }, (_, index) =>
      `${cabinetName.trim()} ${letter}${index + 1}`.trim(),
    ),
  );
}
