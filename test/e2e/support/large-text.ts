// Does in a browser what a phone's text size setting does, which react-native-web leaves out.

function scaleTextInPage(scale) {
  const { insertRule } = CSSStyleSheet.prototype;
  CSSStyleSheet.prototype.insertRule = function (rule, index) {
    const scaled = rule.replace(
      /(font-size|line-height):([\d.]+px)/g,
      `$1:calc($2 * var(--scale, ${scale}))`,
    );
    return insertRule.call(this, scaled, index);
  };

  // A text's own limit never reaches the page, so it is read from the props of the components around it.
  function limitOf(element) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))]?.return;
    for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return scale;
  }
  new MutationObserver(() => {
    for (const text of document.querySelectorAll('[dir=auto]'))
      if (limitOf(text) < scale) text.style.setProperty('--scale', limitOf(text));
  }).observe(document, { childList: true, characterData: true, subtree: true });
}

/** The app follows the setting no further than 1.6 times. */
export async function enlargeText(page, scale = 1.6) {
  await page.addInitScript(scaleTextInPage, scale);
  await page.route('**/_expo/static/js/**', async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`);
    await route.fulfill({ response, body });
  });
}
