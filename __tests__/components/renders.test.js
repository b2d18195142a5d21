import {countReceptionRenders} from '../helpers/app/countReceptionRenders';

test.each(['Connect', 'Heard'])(
  'only the timers render during reception on %s',
  async tabName => {
    const renderCounts = await countReceptionRenders(tabName, 2);

    expect(Object.keys(renderCounts).sort()).toEqual([
      'AppText',
      'ElapsedTime',
      'Text',
    ]);
  },
);
