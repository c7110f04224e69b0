/* Every size is a proportion, so one layout serves a phone and a 4K screen. */

#display {
  position: relative;
  flex: 1;
  min-height: 0;
}

#timer,
.layout {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

.layout {
  display: grid;
  background: var(--phase);
  color: var(--on-phase);
  font-family: Clock, sans-serif;
}

.fitted {
  position: relative;
  flex: 1 1 0;
  min-width: 0;
  min-height: 0;
}

/* The font's capitals sit 0.05 em below the centre of their line. */
.fitted-label {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  align-items: baseline;
  margin-top: -0.05em;
  font-variant-numeric: tabular-nums;
  line-height: 1;
  white-space: pre;
  /* The line box is taller than the glyphs, and overlaps the toolbar. */
  pointer-events: none;
  transform: translate(-50%, -50%);
}

.muted {
  opacity: 0.72;
}

.heading,
.stage,
.rail,
.side,
.shooters,
.position,
.counter,
.emergency-frame {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-width: 0;
  min-height: 0;
}

.rail {
  grid-area: rail;
  background: var(--rail);
  color: #fff;
}

.heading {
  grid-area: heading;
}

.stage {
  grid-area: stage;
  padding: 7vmin 1.6vmin;
}

.word {
  flex: 0 1 36vw;
  max-height: 60%;
  margin: 0 3vw;
}

.caption {
  flex: 0 0 9vmin;
  margin: 4vmin 4vw 0;
}

.progress {
  position: absolute;
  bottom: 0;
  left: 0;
  width: 100%;
  height: 2.2vmin;
  background: currentColor;
  opacity: 0.55;
  transform-origin: 0 0;
}

.position-total {
  margin-left: 0.06em;
  font-size: 0.45em;
}

.side {
  padding: 5vmin 3vmin 7vmin;
  background: var(--phase);
  color: var(--on-phase);
}

.side-heading {
  display: flex;
  flex: 0 0 11vmin;
  align-items: center;
  margin: 0 2vmin 6vmin;
}

.side-name {
  flex: 0 0 10vmin;
  height: 100%;
}

.side .phase {
  height: 72%;
  margin-left: 3vmin;
}

.side .phase .fitted-label {
  right: 0;
  left: auto;
  transform: translateY(-50%);
}

.is-waiting .digits {
  opacity: 0.6;
}

.is-waiting .progress {
  display: none;
}

.counter {
  flex: 1 1 0;
}

.counter-number {
  flex-grow: 3.6;
  margin-top: 2.5vmin;
}

.turn svg {
  display: block;
  width: 12vmin;
  height: 12vmin;
  margin: auto;
}

.emergency {
  padding: 3vmin;
  background: #fff;
}

.emergency-frame {
  border-radius: 5vmin;
  background: var(--phase);
}

.emergency-sign {
  display: flex;
  align-items: center;
  justify-content: center;
}

.emergency-sign .word {
  max-height: none;
}

@media (orientation: landscape) {
  .single {
    grid-template: 'stage heading' 17% 'stage rail' 83% / 79% 21%;
  }

  .heading {
    padding: 5vh 2vw 2vh;
    background: var(--rail);
    color: #fff;
  }

  .rail {
    /* The shadow covers the seam between the heading and the rail. */
    box-shadow: 0 -1px var(--rail);
    /* The bottom holds the connection badge. */
    padding: 2vh 2vw 14vh;
  }

  .rail.is-tall {
    grid-row: 1 / 3;
    padding-top: 3vh;
  }

  .shooters {
    flex: 3 1 0;
    max-height: 62%;
  }

  .shooters:empty {
    display: none;
  }

  .shooters > *,
  .position > * {
    margin: 1.6vh 0;
  }

  .upcoming {
    flex-grow: 1.6;
    max-height: 9vh;
  }

  .detail {
    flex-grow: 5;
  }

  .next,
  .position-word {
    max-height: 5.5vh;
  }

  .position {
    flex: 2 1 0;
    max-height: 50%;
    margin-top: 3vh;
  }

  .position-number {
    flex-grow: 3.6;
  }

  .word {
    flex-basis: 21vw;
  }

  .match {
    grid-template: '. rail .' 100% / 42% 16% 42%;
  }

  .match .rail {
    padding-top: 2vh;
  }

  .counter,
  .turn {
    margin-top: 4vh;
  }

  .turn-B svg {
    transform: rotate(180deg);
  }

  .emergency-sign {
    flex: 0 1 24vw;
    min-height: 0;
  }

  .emergency-sign svg {
    width: 22vw;
    height: 100%;
  }

  .emergency-sign .word {
    flex: 0 1 58vw;
    height: 100%;
    margin: 0 0 0 3vw;
  }
}

@media (orientation: portrait) {
  .single {
    grid-template: 'heading' 13vh 'stage' 1fr 'rail' 20vh / 100%;
  }

  /* One digit is no taller than two, so the count does not jump at 9. */
  .digits {
    max-height: 66vw;
  }

  /* The right side holds the connection badge. */
  .heading {
    padding: 3.5vh 44vw 3.5vh 6vw;
  }

  .rail {
    flex-direction: row;
    padding: 3vh 6vw;
  }

  .shooters,
  .position {
    flex: 1 1 0;
  }

  .shooters > * + *,
  .position > * + * {
    margin-top: 1.4vh;
  }

  .detail,
  .position-number {
    flex-grow: 4;
  }

  .next,
  .upcoming,
  .position-word {
    max-height: 3vh;
  }

  .position {
    margin-left: 6vw;
  }

  .heading .fitted-label,
  .shooters .fitted-label {
    left: 0;
    transform: translateY(-50%);
  }

  .position .fitted-label {
    right: 0;
    left: auto;
    transform: translateY(-50%);
  }

  .match {
    grid-template: '.' 42% 'rail' 16% '.' 42% / 100%;
  }

  .match .rail {
    padding: 2vh 42vw 2vh 2vw;
  }

  .turn {
    align-self: center;
  }

  .turn-A svg {
    transform: rotate(90deg);
  }

  .turn-B svg {
    transform: rotate(-90deg);
  }

  .emergency-sign {
    flex-direction: column;
  }

  .emergency-sign svg {
    width: 44vw;
    height: 44vw;
  }

  .emergency-sign .word {
    flex: 0 0 40vw;
    width: 80vw;
    margin-top: 5vw;
  }
}
