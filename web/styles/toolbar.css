#live:not(.has-toolbar) {
  cursor: none;
}

#toolbar {
  display: none;
  flex-wrap: wrap;
  padding: 0.4rem 0.6rem;
  border-top: 1px solid var(--fillOnDark);
  color: var(--textOnDarkSecondary);
}

.has-toolbar #toolbar,
.row {
  display: flex;
}

.row {
  flex-wrap: wrap;
  min-width: 0;
}

.row:first-child {
  flex: 99 1 36rem;
  align-items: center;
}

.row:last-child {
  flex: 1 1 auto;
}

.has-control .row {
  flex-basis: 100%;
}

.row > * {
  margin: 0.25rem;
}

.row button {
  flex: 1 1 auto;
  padding: 0 1rem;
  color: #fff;
}

.row button:not(.primary) {
  background: var(--fillOnDark);
}

.row p {
  flex: 99 1 13rem;
  overflow: hidden;
  font-size: 0.85rem;
  text-overflow: ellipsis;
}

#source {
  white-space: pre;
}

#toolbar:not(.has-control) .command {
  display: none;
}

#main {
  flex: 4 1 17rem;
  min-height: 3.9rem;
  font-size: 1.3rem;
  line-height: 1.25;
}

#main small {
  display: block;
  font-size: 0.85rem;
}

#emergency {
  background: var(--danger);
}

@media (min-width: 700px) {
  .has-control #emergency {
    margin-left: 2rem;
  }
}

@media (max-width: 1000px) {
  #keys {
    display: none;
  }
}
