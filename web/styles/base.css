@font-face {
  font-family: Clock;
  src: url('../../assets/fonts/BarlowCondensed-Bold.ttf');
}

@font-face {
  font-family: Text;
  src: url('../../assets/fonts/Poppins-Medium.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  font:
    calc(12px + 0.42vmin) / 1.4 Text,
    sans-serif;
}

main,
video {
  position: fixed;
  display: flex;
  flex-direction: column;
  width: 100%;
  height: 100%;
  background: var(--rail);
}

.icon {
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2.2;
}

.card {
  padding: 1.6rem;
  border-radius: 1.3rem;
  background: var(--card);
  box-shadow: 0 0.5rem 2rem #07101f3d;
  color: var(--text);
}

h1 {
  font-size: 1.4rem;
  font-weight: normal;
}

.card p,
label {
  color: var(--textSecondary);
}

button {
  min-height: calc(24px + 1.55rem);
  padding: 0 1.3rem;
  border: 0;
  border-radius: 2rem;
  background: var(--primaryTint);
  color: var(--primaryDark);
  font: inherit;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

:focus {
  outline: 3px solid var(--accent);
}

.primary {
  background: var(--primary);
  color: #fff;
}

/* A button that has just appeared ignores the second half of a double tap. */
#toolbar button,
#dialog button {
  animation: shield 0.3s;
}

@keyframes shield {
  from,
  to {
    pointer-events: none;
  }
}
