import {getNetwork} from '../../src/radio/networks';

// Inactive screens stay mounted, and a sheet covers everything else.
const ACTIVE_ELEMENT_SELECTOR =
  'body:not(:has([aria-modal="true"])) :not([inert] *), [aria-modal="true"] *';

/** Operates the app in a Playwright `page` by role and name, as a user would. */
export function createPageDriver(page) {
  const keepActive = locator =>
    locator.and(page.locator(ACTIVE_ELEMENT_SELECTOR));
  const getAllByRole = (role, name) =>
    keepActive(page.getByRole(role, {name, exact: true}));
  const getByRole = (role, name) => getAllByRole(role, name).first();
  const getByText = text =>
    keepActive(page.getByText(text, {exact: true})).first();
  const pressButton = name => getByRole('button', name).click();
  const chooseOption = name => getByRole('radio', name).click();
  const fillField = (name, text) => getByRole('textbox', name).fill(text);
  const openTab = name => getByRole('tab', name).click();

  async function openDirectory(networkId) {
    await openTab('Directory');
    await chooseNetwork(networkId);
  }

  async function chooseNetwork(networkId) {
    const {family, label} = getNetwork(networkId);
    await chooseOption(family);
    if (await getByRole('radiogroup', `${family} network`).isVisible()) {
      await chooseOption(label);
    }
  }

  return {
    page,
    getAllByRole,
    getByRole,
    getByText,
    pressButton,
    chooseOption,
    fillField,
    openTab,
    openDirectory,
    searchFor: text => getByRole('searchbox').fill(text),
    waitForText: text => getByText(text).waitFor(),
    waitForButton: name => getByRole('button', name).waitFor(),
    setOffline: isOffline => page.context().setOffline(isOffline),

    stallFunction: name => page.route(`**/${name}`, () => {}),
    failFunction: name => page.route(`**/${name}`, route => route.abort()),

    async signIn({email, password}) {
      await fillField('Email', email);
      await fillField('Password', password);
      await pressButton('Sign in');
    },

    async connectTo({network, targetId, server}) {
      await openDirectory('M17');
      await pressButton('Enter a reflector');
      await chooseNetwork(network);
      await getByRole('textbox').fill(targetId);
      if (getNetwork(network).requiresServer) {
        await getByRole('radiogroup', 'Server')
          .getByRole('radio')
          .first()
          .click();
      } else if (server) {
        await fillField('Server (optional)', server);
      }
      await pressButton('Connect');
    },

    async chooseFile(buttonName, text) {
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        pressButton(buttonName),
      ]);
      await fileChooser.setFiles({
        name: 'log.adi',
        mimeType: 'text/plain',
        buffer: Buffer.from(text),
      });
    },

    async holdPtt() {
      await getByText('Hold to talk').waitFor();
      await getByRole('button', 'Push to talk').hover();
      await page.mouse.down();
      await getByText('until time-out').waitFor();
    },

    releasePtt: () => page.mouse.up(),
  };
}
