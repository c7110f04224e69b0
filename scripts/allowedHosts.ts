const CSS_TREE_NOTE =
  'A note in the CSS grammar of css-tree, which react-native-svg includes.';

/**
 * Every outside host that a release bundle or the served page may name, with
 * the reason why the app never contacts it. Read the code that names a host
 * before adding it.
 */
export const ALLOWED_HOSTS: Record<string, string> = {
  'bit.ly': 'Text of an Immer error message.',
  'bugzilla.mozilla.org': CSS_TREE_NOTE,
  'clients3.google.com':
    "NetInfo's default reachability URL. The network adapter turns that check off, and its test asserts that no request is made.",
  'css-infos.net': CSS_TREE_NOTE,
  'cssdot.ru': CSS_TREE_NOTE,
  'developer.mozilla.org': CSS_TREE_NOTE,
  'drafts.csswg.org': CSS_TREE_NOTE,
  'drafts.fxtf.org': CSS_TREE_NOTE,
  'feross.org': 'Licence comments of buffer and ieee754.',
  'github.com': 'Text of error messages, licence comments and css-tree notes.',
  'help.dottoro.com': CSS_TREE_NOTE,
  'msdn.microsoft.com': CSS_TREE_NOTE,
  'phrogz.net': CSS_TREE_NOTE,
  'react-native-async-storage.github.io':
    'Text of an AsyncStorage error message.',
  'react.dev': 'Text of React error messages.',
  'reactnavigation.org': 'Text of React Navigation error messages.',
  'redux-toolkit.js.org': 'Text of Redux Toolkit error messages.',
  'redux.js.org': 'Text of Redux error messages.',
  'socket.io': 'Text of a Socket.IO client error message.',
  'webkit.org': CSS_TREE_NOTE,
  'www.sitepoint.com': CSS_TREE_NOTE,
  'www.w3.org': 'The SVG namespace, which is only a name, and css-tree notes.',
};
