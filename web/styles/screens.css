#join {
  padding: 1rem;
  overflow: auto;
  background: linear-gradient(150deg, var(--gradientStart), var(--gradientEnd));
}

#join .card,
#dialog .card {
  display: grid;
  grid-gap: 0.7rem;
  width: 100%;
}

#join .card {
  max-width: 28rem;
  margin: auto;
  text-align: center;
}

.brand {
  font-size: 1.9rem;
}

.brand svg {
  width: 3rem;
  margin-right: 0.7rem;
  border-radius: 0.8rem;
  vertical-align: middle;
}

#code {
  width: 100%;
  border: 2px solid var(--border);
  border-radius: 3rem;
  background: var(--background);
  color: inherit;
  font: 4rem/1.3 Clock;
  letter-spacing: 0.15em;
  text-align: center;
}

#code:focus {
  border-color: var(--primary);
  outline: 0;
}

#code[aria-invalid='true'] {
  border-color: var(--danger);
}

#code-error {
  color: var(--danger);
}

#join p:last-child {
  font-size: 0.85rem;
}

#live {
  user-select: none;
}

#sound-prompt {
  flex: none;
  border-radius: 0;
  background: var(--primary);
  color: #fff;
  font-size: 1.2rem;
}

#lost {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  padding: 0.4rem 0.8rem;
  background: var(--card);
  color: var(--text);
}

#lost > * {
  margin: 0.25rem;
}

#lost p {
  flex: 1 1 18rem;
}

#badges {
  position: absolute;
  display: flex;
  flex-direction: column;
  align-items: center;
  font-size: calc(5px + 1.8vmin);
  white-space: nowrap;
  transform: translate(50%, 50%);
}

.badge {
  display: flex;
  align-items: center;
  margin: 0.15em;
  padding: 0.3em 0.8em;
  border-radius: 1em;
  background: #262f3e;
  color: #fff;
}

.badge svg {
  width: 1.1em;
  margin-right: 0.4em;
}

.is-reconnecting {
  background: var(--warningFill);
  color: var(--warningText);
}

.is-lost {
  background: var(--errorFill);
  color: var(--danger);
}

@media (orientation: landscape) {
  #badges {
    right: 10.5%;
    bottom: 9vh;
  }

  .is-match #badges {
    right: 50%;
  }
}

@media (orientation: portrait) {
  #badges {
    top: 6.5vh;
    right: 6vw;
    transform: translateY(-50%);
  }

  .is-match #badges {
    top: 50%;
  }
}

/* It sits in a corner and dims nothing, because archers still read the timer. */
#dialog {
  position: relative;
  display: flex;
  height: 100%;
  padding: 0.6rem;
  overflow: auto;
}

#dialog .card {
  max-width: 25rem;
  margin: auto 0 0 auto;
}

#dialog-choices {
  display: flex;
  flex-wrap: wrap;
  margin: -0.2rem;
}

#dialog-choices button {
  flex: 1 1 4.4rem;
  min-width: max-content;
  margin: 0.2rem;
}

#dialog .is-list button,
#dialog .is-wide {
  flex-basis: 100%;
}

#dialog .is-grid :only-child {
  background: var(--primary);
  color: #fff;
}

#dialog-cancel {
  border: 1px solid var(--border);
  background: none;
  color: inherit;
}

#toast {
  position: fixed;
  top: 1rem;
  left: 1rem;
  max-width: calc(100% - 2rem);
  padding: 1rem 1.3rem;
  border-left: 0.4rem solid var(--primary);
  pointer-events: none;
}

#toast:empty,
#announcement {
  position: fixed;
  opacity: 0;
  pointer-events: none;
}
