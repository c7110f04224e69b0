.watch {
  --strap: linear-gradient(#1149a8, #1149a8) center / 62% 100% no-repeat;
  position: relative;
  padding: 28px 0;
  background: var(--strap);
  color: #fff;
  font: 11px Poppins-Regular;
}

/* The crown. */
.watch::after {
  content: '';
  position: absolute;
  top: 92px;
  right: -6px;
  width: 7px;
  height: 34px;
  border-radius: 0 4px 4px 0;
  background: #5b6b82;
}

.watch-face {
  box-sizing: border-box;
  display: flex;
  flex-direction: column;
  gap: 5px;
  width: 204px;
  height: 252px;
  padding: 12px 12px 14px;
  border: 4px solid #39465a;
  border-radius: 48px;
  background: #000;
}

.watch-phase {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  padding: 10px 16px 6px;
  border-radius: 32px 32px 14px 14px;
  text-align: center;
  animation: watch-haptic 80ms 3;
}

.watch-labels {
  display: flex;
  justify-content: space-between;
  min-height: 22px;
  font: 22px/1 BarlowCondensed-Bold;
}

.watch-labels :only-child {
  margin: auto;
}

.watch-clock {
  font: 88px/74px BarlowCondensed-Bold;
  font-variant-numeric: tabular-nums;
  transform: translateY(-4px);
}

.watch-minutes {
  font-size: 60px;
}

.watch-word {
  font: 42px/1 BarlowCondensed-Bold;
}

.watch-progress {
  font-family: Poppins-SemiBold;
  line-height: 1.2;
}

.watch button {
  display: grid;
  place-items: center;
  height: 36px;
  padding: 0;
  border: 0;
  border-radius: 18px;
  background: #263244;
  color: inherit;
  font: 15px Poppins-SemiBold;
  cursor: pointer;
}

.watch button:disabled {
  opacity: 0.4;
  cursor: default;
}

.watch .watch-main {
  background: #1463d8;
}

.watch .watch-emergency {
  background: #b3101b;
}

.watch-buttons {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 5px;
  padding: 0 6px;
}

.watch-message {
  display: grid;
  gap: 6px;
  justify-items: center;
  margin: auto 8px;
  color: #b9c4d6;
  font-size: 12px;
  text-align: center;
}

.watch-message strong {
  color: #fff;
  font: 15px Poppins-SemiBold;
}

@media (prefers-reduced-motion: no-preference) {
  @keyframes watch-haptic {
    50% {
      transform: translateX(2px);
    }
  }
}
