/** Web links that open the installed app. Every other path stays in the browser. */
export const APP_LINK_PATH_PREFIXES = [
  '/broadcasts/',
  '/community/posts/',
  '/events/',
  '/gift/',
  '/live/',
  '/orders/',
  '/products/',
];
