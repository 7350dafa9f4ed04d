import { useTranslation } from 'react-i18next';
import type { LoopSummary } from '../types/loopSummary.type';
import { formatSeconds } from '../utils/numbers';

const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

type LoopDetails = Record<'name' | 'seconds' | 'voice' | 'date', string>;

/** The interpolation values of the texts that describe a saved loop. */
export function useLoopDetails(loop: LoopSummary): LoopDetails {
  const { t } = useTranslation();
  return {
    name: loop.name,
    seconds: formatSeconds(loop.lengthMs),
    voice: t(loop.voiceId),
    date: DATE_FORMAT.format(new Date(loop.createdAt)),
  };
}
