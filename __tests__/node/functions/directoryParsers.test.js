import {parseAllStarNodes} from '../../../functions/providers/directories/allStarLink';
import {
  parseBrandMeisterMasters,
  parseBrandMeisterTalkgroups,
  parseDmrHosts,
  parseFreeDmrTalkgroups,
  parseTgifTalkgroups,
} from '../../../functions/providers/directories/dmr';
import {
  parseDvrefDmrServers,
  parseDvrefReflectors,
  parseM17Hosts,
} from '../../../functions/providers/directories/dvref';
import {parseEchoLinkLogins} from '../../../functions/providers/directories/echoLink';
import {
  parseDstarHosts,
  parseFcsRooms,
  parseP25Hosts,
  parseYsfHosts,
} from '../../../functions/providers/directories/hostFiles';
import {parseXlxReflectors} from '../../../functions/providers/directories/xlx';

describe('AllStarLink', () => {
  test.each([
    ['1999|N0CALL |Valley Hub|Duluth, MN', 'Valley Hub', 'N0CALL · Duluth, MN'],
    ['1999|N0CALL|146.940-|Duluth', 'N0CALL 146.940-', 'N0CALL · Duluth'],
    ['1999|N0CALL||North | South', 'N0CALL', 'N0CALL · North · South'],
    ['1999|N0CALL|A <-> B &amp; C|', 'A <-> B & C', 'N0CALL'],
    ['1999|||', 'Node 1999', ''],
  ])('reads %s', (line, name, description) => {
    expect(
      parseAllStarNodes(`\r\n${line}\r\n\r\n;Generated 1 record\r\n`),
    ).toEqual([{targetId: '1999', name, description}]);
  });
});

describe('EchoLink', () => {
  test.each([
    ['Duluth [2/20]', 'Duluth', 2],
    ['Duluth  (13)', 'Duluth', 13],
    ['M&uuml;nster [2/', 'Münster', 2],
    ['Duluth [1', 'Duluth', null],
    ['Duluth [146.940]', 'Duluth [146.940]', null],
    ['[', 'N0CALL-R', null],
  ])('reads the location %s', (location, name, activeCount) => {
    const cells = ['N0CALL-R', location, 'BUSY', '12:00', '1001']
      .map(text => `<td>${text}</td>`)
      .join('');
    const html = `<table><tr><td><table><tr><th>Call</th></tr><tr>${cells}</tr></table></td></tr></table>`;

    expect(parseEchoLinkLogins(html)).toEqual([
      {
        targetId: 'N0CALL-R',
        name,
        description: 'Node 1001 · Busy',
        activeCount,
      },
    ]);
  });
});

describe('DMR', () => {
  test('BrandMeister talkgroups can have any script or no name', () => {
    expect(
      parseBrandMeisterTalkgroups('{"202": " Ελλάδα", "888": ""}'),
    ).toMatchObject([
      {targetId: '202', name: 'Ελλάδα'},
      {name: 'Talkgroup 888'},
    ]);
  });

  test('BrandMeister masters are named by country, without the HAMNET one', () => {
    const masters = [
      {id: 2001, country: 'EU', address: '192.0.2.1'},
      {id: 2441, country: 'FI', address: '192.0.2.2'},
    ];

    expect(parseBrandMeisterMasters(JSON.stringify(masters))).toEqual([
      {targetId: '2441', name: 'Finland', host: '192.0.2.2'},
    ]);
  });

  test('TGIF names are unescaped and descriptions decoded', () => {
    const talkgroups = [
      {
        id: '401',
        name: 'Tea &amp; Radio',
        description: btoa('<p>Open to all</p>'),
      },
    ];

    expect(parseTgifTalkgroups(JSON.stringify(talkgroups))).toEqual([
      {targetId: '401', name: 'Tea & Radio', description: 'Open to all'},
    ]);
  });

  test('FreeDMR entries are read without their icons', () => {
    const html =
      '<li class="talkgroup-entry"><strong>TG 950</strong><button>x</button><bdi>Coast<span><svg></svg></span></bdi></li>';

    expect(parseFreeDmrTalkgroups(html)).toMatchObject([
      {targetId: '950', name: 'Coast'},
    ]);
  });

  test('the server list has no loopback gateway, BrandMeister master or password', () => {
    const text =
      '# Name\nDMR2YSF\t0000\t127.0.0.2\tnone\t62033\nBM_1_X 1 bm.example pw 62031\nHB_US_Club\t\t0000\tclub.example\tpassw0rd\t55550';

    expect(parseDmrHosts(text)).toEqual([
      {
        targetId: 'club.example:55550',
        name: 'HB US Club',
        host: 'club.example',
        port: 55550,
      },
    ]);
  });

  test('DVRef networks without a server or a port are left out', () => {
    const networks = [
      {network: 'Empty', servers: []},
      {
        network: 'Club',
        servers: [
          {server: 'One', dns: 'one.example', port: null},
          {
            server: 'Two',
            dns: null,
            ipv4: '192.0.2.1',
            port: 62031,
            country: 'ES',
          },
        ],
      },
    ];

    expect(
      parseDvrefDmrServers(JSON.stringify({data: {networks}})),
    ).toMatchObject([
      {name: 'Two', description: 'Club · Spain', host: '192.0.2.1'},
    ]);
  });
});

describe('reflectors', () => {
  const ADDRESS = {dns: 'reflector.example', ipv4: '192.0.2.1', port: 17001};

  test('a DVRef designator can be a padded string or a number, and gives no count', () => {
    const reflectors = [
      {...ADDRESS, designator: '00007', name: 'Link', user_count: '000'},
      {...ADDRESS, designator: 14, name: null, sponsor: 'Club', dns: null},
    ];

    expect(parseDvrefReflectors(JSON.stringify({data: {reflectors}}))).toEqual([
      {
        targetId: '00007',
        name: 'Link',
        description: '',
        host: 'reflector.example',
        port: 17001,
      },
      {
        targetId: '14',
        name: 'Club',
        description: '',
        host: '192.0.2.1',
        port: 17001,
      },
    ]);
  });

  test.each([
    [['C', 'A'], 'AC'],
    [
      [
        {module: 'A', mode: 'D-Star (DCS)'},
        {module: 'B', mode: 'All'},
        {module: 'M', mode: 'M17'},
      ],
      'BM',
    ],
    [[], ''],
  ])('M17 modules %j are "%s"', (modules, expected) => {
    expect(
      parseM17Hosts(
        JSON.stringify({
          reflectors: [{...ADDRESS, designator: 'URF001', modules}],
        }),
      ),
    ).toMatchObject([{modules: expected}]);
  });

  test('an M17 reflector with only IPv6 is left out', () => {
    expect(
      parseM17Hosts(
        JSON.stringify({
          reflectors: [
            {designator: 'M17-IP6', dns: null, ipv4: null, port: 17000},
          ],
        }),
      ),
    ).toEqual([]);
  });

  test('a D-Star host file gives only the reflectors of its prefix', () => {
    const text =
      '# Hosts\nREF001\t192.0.2.1\tL\nN0CALL\t192.0.2.2\nXLX001\t192.0.2.3\nREF999\n';

    expect(parseDstarHosts(text, 'REF')).toEqual([
      {targetId: 'REF001', name: 'REF001', host: '192.0.2.1'},
    ]);
  });

  test('an XLX comment can hold raw markup characters', () => {
    const xml =
      '<reflector><name>XLXABC</name><lastip>192.0.2.1</lastip>\n<country>Italy</country><comment>DMR <> YSF & more</comment></reflector>';

    expect(parseXlxReflectors(xml)).toEqual([
      {
        targetId: 'XLXABC',
        name: 'DMR <> YSF & more',
        description: 'Italy',
        host: '192.0.2.1',
      },
    ]);
  });

  test('unnamed FCS rooms are left out', () => {
    expect(
      parseFcsRooms(
        'FCS00145;nn;FCS001 - nn;;;\nFCS00290;Link;FCS002 - Link;;;',
      ),
    ).toMatchObject([{targetId: 'FCS00290', name: 'Link'}]);
  });

  test('the YSF and P25 host files give addresses', () => {
    expect(
      parseYsfHosts('00007;Link;Europe;192.0.2.1;42002;000;'),
    ).toMatchObject([{targetId: '00007', host: '192.0.2.1', port: 42002}]);
    expect(parseP25Hosts('10200\tp25.example\t41000')).toMatchObject([
      {targetId: '10200', host: 'p25.example', port: 41000},
    ]);
  });
});

test('a long name is not cut inside an emoji', () => {
  const name = 'x'.repeat(119);

  expect(
    parseBrandMeisterTalkgroups(JSON.stringify({91: `${name}📻`})),
  ).toMatchObject([{name}]);
});
