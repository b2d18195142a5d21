expect.extend({
  /** Waits for a Playwright locator to become visible. */
  async toAppear(locator) {
    try {
      await locator.waitFor();
      return {pass: true, message: () => `${locator} appeared`};
    } catch (error) {
      const pageText = await locator.page().locator('body').ariaSnapshot();
      return {pass: false, message: () => `${error.message}\n${pageText}`};
    }
  },
});
