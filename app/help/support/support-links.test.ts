import i18next from 'i18next';

import { initializeI18n } from '@/lib/i18n';

import { buildMailUrl, buildMessagingUrl } from './support-links';

initializeI18n();
const GREETING = 'Hello%20Landfall%2C%20I%20need%20some%20help.';

test.each([
  ['https://chat.example/help', `https://chat.example/help?text=${GREETING}`],
  ['https://chat.example/?to=49#new', `https://chat.example/?to=49&text=${GREETING}#new`],
  ['https://chat.example/?text=Hi', `https://chat.example/?text=${GREETING}`],
])('sets the text parameter of %s', (baseUrl, expected) => {
  expect(buildMessagingUrl(baseUrl, {}, i18next.t)).toBe(expected);
});

test('keeps reserved characters of the subject inside the chat text', () => {
  const url = buildMessagingUrl('https://chat.example/', { orderId: 'a&to=b+c#d' }, i18next.t);

  expect(url).toBe(`https://chat.example/?text=${GREETING}%0AOrder%3A%20a%26to%3Db%2Bc%23d`);
});

test('keeps reserved characters of the address and the subject out of the mail headers', () => {
  const url = buildMailUrl('help+app@example.com', { iccid: '89&cc=x' }, i18next.t);

  expect(url).toBe(
    `mailto:help%2Bapp@example.com?subject=Help%20with%20Landfall&body=${GREETING}%0D%0AICCID%3A%2089%26cc%3Dx%0D%0A%0D%0A`,
  );
});
