import type { MeasurementSystem } from '@/device';

const UNITS = {
  metric: {
    short: { symbol: 'm', meters: 1 },
    long: { symbol: 'km', meters: 1000 },
  },
  imperial: {
    short: { symbol: 'ft', meters: 0.3048 },
    long: { symbol: 'mi', meters: 1609.344 },
  },
};

/** Returns text such as "120 m", "1.1 km", "390 ft" or "2,150 mi". */
export function formatDistance(meters: number, system: MeasurementSystem): string {
  const { short, long } = UNITS[system];
  const shortValue = Math.max(10, Math.round(meters / short.meters / 10) * 10);
  if (shortValue < 1000) {
    return `${shortValue} ${short.symbol}`;
  }

  const longValue = Math.round((meters / long.meters) * 10) / 10;
  const text = longValue < 10 ? longValue.toFixed(1) : Math.round(longValue).toLocaleString('en');
  return `${text} ${long.symbol}`;
}
