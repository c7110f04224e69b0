body:has(.workbench) {
  margin: 0;
  background: #e6ecf5;
  color: #0b1f3f;
  font: 14px Poppins-Regular;
}

.workbench {
  /* A phone keeps its 390 × 844 layout and is scaled to the window's height. */
  --scale: 1;
}

@media (max-height: 1000px) {
  .workbench {
    --scale: 0.86;
  }
}

@media (max-height: 880px) {
  .workbench {
    --scale: 0.74;
  }
}

@media (max-height: 780px) {
  .workbench {
    --scale: 0.66;
  }
}

.workbench header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 14px;
  padding: 12px 24px;
  background: linear-gradient(100deg, #0b1f3f, #1149a8);
  color: #fff;
}

.workbench header img {
  width: 38px;
  border-radius: 10px;
}

.workbench h1,
.workbench h2,
.workbench b {
  margin: 0;
  font-family: Poppins-SemiBold;
  font-weight: normal;
}

.workbench h1 {
  font-size: 19px;
}

.workbench h2 {
  font-size: 15px;
}

.workbench header p {
  flex: 1 1 320px;
  margin: 0 12px;
  color: #d5e1f7;
  font-size: 13px;
}

.workbench :is(header, .phone-title, .tools) > button {
  display: flex;
  align-items: center;
  border: 0;
  color: inherit;
  cursor: pointer;
}

.workbench header > button {
  gap: 6px;
  padding: 10px 18px 10px 14px;
  border-radius: 22px;
  background: #ffffff26;
  font: 14px Poppins-SemiBold;
}

.workbench main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 56px;
  padding: 14px 24px;
}

.phone {
  display: grid;
  grid-template-areas: 'title . .' 'bezel tools watch';
  align-items: center;
  row-gap: 8px;
}

.phone-title {
  display: flex;
  grid-area: title;
  align-items: center;
  gap: 6px;
  padding: 0 4px 0 10px;
  white-space: nowrap;
  contain: inline-size;
}

.phone-title > button {
  margin-left: auto;
  padding: 6px;
  border-radius: 50%;
  background: none;
}

.chip {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 12px;
  background: #fff;
  color: #5b6b82;
  font: 11px Poppins-Medium;
}

.chip.is-on {
  background: #1463d8;
  color: #fff;
}

.bezel {
  --width: 390px;
  --height: 844px;
  grid-area: bezel;
  align-self: start;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  overflow: clip;
  border: 9px solid #07101f;
  border-radius: calc(48px * var(--scale) + 9px);
  background: #07101f;
  box-shadow:
    0 0 0 2px #5b6b82,
    0 18px 40px #0b1f3f40;
}

.bezel.is-landscape {
  --width: 844px;
  --height: 390px;
}

.bezel iframe {
  width: var(--width);
  height: var(--height);
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.tools {
  display: grid;
  grid-area: tools;
  gap: 2px;
  margin-left: 14px;
  padding: 6px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 6px 18px #0b1f3f14;
}

.tool {
  flex-direction: column;
  gap: 1px;
  padding: 7px 6px 5px;
  border-radius: 14px;
  background: none;
  font: 10.5px Poppins-Medium;
}

.tool:hover {
  background: #e8f0fd;
}

.workbench .tools > .tool[aria-pressed='true'] {
  background: #1463d8;
  color: #fff;
}

.phone .watch {
  grid-area: watch;
  margin-left: 16px;
}
