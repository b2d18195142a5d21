import {addSampleData} from '../seed/sampleData';

const LONG_NAMED_TARGET = {
  network: 'P25',
  targetId: '10200',
  name: 'The Greater Metropolitan Amateur Radio Emergency Service Wide Area Network',
};

export async function tourDirectory({openSignedInDevice}) {
  const app = await openSignedInDevice({
    async populate(services, options) {
      await services.favorites.add(LONG_NAMED_TARGET);
      await addSampleData(services, options);
    },
  });
  await app.waitForText(LONG_NAMED_TARGET.name);
  await app.showScene('long-favorite');
  await app.pressButton('Reorder favorites');
  await app.showScene('favorites');
  await app.pressButton(/M17 Project/);

  await app.openDirectory('ASL');
  await app.waitForText(/^Last updated/);
  await app.showScene('list');
  await app.pressButton('Sort');
  await app.showScene('sort');
  await app.pressButton('Close');
  await app.searchFor('zzzz');
  await app.showScene('no-results');
  await app.pressButton('Enter a node');
  await app.pressButton('Connect');
  await app.showScene('typed-target');
  await app.pressButton('Back');

  await app.openDirectory('M17');
  await app.searchFor('M17-M17');
  await app.pressButton(/^M17-M17 M17 Project/);
  await app.showScene('details');
  await app.pressButton('Back');
  await app.pressButton('Clear search');

  await app.openDirectory('DMR_BM');
  await app.waitForText(/^Last updated/);
  await app.setOffline(true);
  await app.showScene('offline');
  await app.setOffline(false);
  await app.stallFunction('getDirectory');
  await app.openDirectory('P25');
  await app.showScene('loading');
}
