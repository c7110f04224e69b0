/** `_linelight._tcp`. iOS allows only a type listed in NSBonjourServices. */
export const BONJOUR_SERVICE = {type: 'linelight', protocol: 'tcp'} as const;
