/**
 * Every outside host that a release bundle or the served page may name, with
 * the reason why the app never contacts it. Read the code that names a host
 * before adding it.
 */
export const ALLOWED_HOSTS: Record<string, string> = {
  'bit.ly': 'Text of an Immer error message.',
  'clients3.google.com':
    "NetInfo's default reachability URL. The network adapter turns that check off, and its test asserts that no request is made.",
  'feross.org': 'Licence comments of buffer and ieee754.',
  'github.com': 'Text of error messages, and licence comments.',
  'react-native-async-storage.github.io':
    'Text of an AsyncStorage error message.',
  'react.dev': 'Text of React error messages.',
  'reactnavigation.org': 'Text of React Navigation error messages.',
  'redux-toolkit.js.org': 'Text of Redux Toolkit error messages.',
  'redux.js.org': 'Text of Redux error messages.',
  'socket.io': 'Text of a Socket.IO client error message.',
  'www.w3.org': 'The SVG namespace, which is only a name.',
};
