/* build.ts subsets the fonts, and defines the app's colours as variables. */
@import 'base.css';
@import 'screens.css';
@import 'display.css';
@import 'toolbar.css';
