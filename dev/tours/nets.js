import moment from 'moment';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const OWN_NETS = [
  {
    name: 'M17 Activity Net',
    network: 'M17',
    targetId: 'M17-M17 C',
    startsInMin: -25,
  },
  {name: 'Evening Tech Net', network: 'ASL', targetId: '1999', startsInMin: 20},
  {
    name: 'Coast Roundtable',
    network: 'YSF',
    targetId: '12345',
    startsInMin: 80,
  },
];

async function addOwnNets({nets}) {
  for (const {startsInMin, ...net} of OWN_NETS) {
    const localTime = moment.utc().add(startsInMin, 'minutes').format('HH:mm');
    await nets.saveOwnNet({
      ...net,
      weekdays: EVERY_DAY,
      localTime,
      timeZone: 'UTC',
      durationMin: 60,
    });
  }
}

export async function tourNets({openSignedInDevice}) {
  const app = await openSignedInDevice({
    populate: addOwnNets,
    contextOptions: {permissions: []},
  });
  await app.openTab('Nets');
  await app.waitForButton('Join M17 Activity Net');
  await app.showScene('today');
  await app.searchFor('Evening Tech');
  await app.pressButton('Remind me of Evening Tech Net');
  await app.showScene('reminder');
  await app.pressButton('Set reminder');
  await app.pressButton(/\d Evening Tech Net/);
  await app.waitForText(/^Notifications are off/);
  await app.showScene('details-notifications-denied');
  await app.pressButton('Edit net');
  await app.showScene('edit');
  await app.pressButton('Back');
  await app.pressButton('Back');

  await app.pressButton('Plan or add a net');
  await app.pressButton('My plans');
  await app.showScene('plans-empty');
  await app.pressButton('Plan a net');
  await app.showScene('picker');
  await app.searchFor('coast round');
  await app.pressButton(/Coast Roundtable/);
  await app.fillField('Notes', 'Ask about antennas for a small garden.');
  await app.showScene('plan');
  await app.pressButton('Save plan');
  await app.waitForButton(/Coast Roundtable/);
  await app.showScene('plans');
}
