import { joinDetails } from '../../domain/text';

/** Such as "12 parts · Blue cabinet". A category, which has no note, gives its count only. */
export function describeBin(t, { partCount, note }) {
  return joinDetails([t('common.partCount', { count: partCount }), note]);
}

/** The name of a part's usual bin, with "+1" for each further bin. */
export function formatBinNames({ binName, binCount }) {
  return binCount > 1 ? `${binName} +${binCount - 1}` : binName;
}
