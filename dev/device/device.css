.device {
  --notch-insets: 47px 0 34px 0;
  margin: 0;
  overflow: hidden;
}

@media (orientation: landscape) {
  .device {
    --notch-insets: 0 47px 21px 47px;
  }
}

.device #root {
  display: flex;
  flex-direction: column;
  height: 100vh;
}

/* A phone's scroll bars take no width, and its text fields have no ring. */
.device * {
  scrollbar-width: none;
}

.device input {
  outline: none;
}

/* The safe-area library measures an element that is padded with env(). */
.device > [style*='safe-area-inset'] {
  padding: var(--insets) !important;
}

.device .watch {
  position: fixed;
  top: 0;
  right: 8px;
  z-index: 1;
}

.camera {
  position: absolute;
  inset: 0;
  background: radial-gradient(circle at 40% 35%, #46505e, #12161c 80%);
}

.camera-targets {
  position: fixed;
  top: 50%;
  left: 50%;
  display: grid;
  gap: 8px;
  transform: translate(-50%, -50%);
}

.camera-targets button {
  padding: 10px 14px;
  border: 1px dashed #ffffff99;
  border-radius: 10px;
  background: #00000080;
  color: #fff;
  font: 13px Poppins-Medium;
  cursor: pointer;
}
