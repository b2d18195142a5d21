import {AwardKind} from '../services/constants';
import {formatCount, formatDistance} from '../utils/formatText';

const MAX_LISTED_AWARD_COUNT = 4;

const TITLE_FORMATTERS = {
  [AwardKind.FIRST]: () => 'First contact',
  [AwardKind.DISTANCE]: formatDistance,
  [AwardKind.GRID]: count => formatCount(count, 'grid'),
  [AwardKind.COUNTRY]: count => formatCount(count, 'country', 'countries'),
  [AwardKind.TIME]: count => formatCount(count, 'hour'),
};

export function getAwardTitle({kind, threshold}) {
  return TITLE_FORMATTERS[kind](threshold);
}

export function describeEarnedAwards(awards) {
  const heading =
    awards.length === 1 ? 'Badge earned' : `${awards.length} badges earned`;
  return awards.length > MAX_LISTED_AWARD_COUNT
    ? heading
    : `${heading}: ${awards.map(getAwardTitle).join(', ')}`;
}
