@import './fonts.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
  -webkit-font-smoothing: antialiased;
}

/* The app draws its own focus rings. */
input,
[tabindex='-1'] {
  outline: none;
}

/* Every Text and TextInput has dir="auto". */
#root [dir='auto'] {
  zoom: var(--font-scale);
}

#root input {
  min-height: calc(44px / var(--font-scale)) !important;
}

.keyboard {
  position: fixed;
  inset: auto 0 0;
  display: grid;
  place-items: center;
  background: rgb(128 128 128 / 24%);
  color: #808080;
  font: 13px Inter-Regular;
}

.picker {
  box-sizing: border-box;
  width: min(420px, 100% - 32px);
  max-height: 80%;
  padding: 20px;
  border: none;
  border-radius: 24px;
  font: 15px Inter-Regular;

  &[open],
  form {
    display: flex;
    flex-direction: column;
    gap: 8px;
  }

  &::backdrop {
    background: rgb(0 0 0 / 40%);
  }

  h1 {
    margin: 0;
    font: 21px Literata-SemiBold;
  }

  p {
    margin: 0 0 8px;
    opacity: 0.7;
  }

  button,
  input {
    flex: none;
    min-height: 44px;
    padding: 0 14px;
    border: none;
    border-radius: 12px;
    background: rgb(128 128 128 / 14%);
    font: inherit;
    overflow-wrap: anywhere;
  }

  button[type='submit'] {
    background: CanvasText;
    color: Canvas;
  }

  .file {
    text-align: left;
  }
}

.sheet {
  position: absolute;
  inset: auto 0 0;
  display: flex;
  flex-direction: column;
  box-sizing: border-box;
  margin: 0 auto;
  border-radius: 24px 24px 0 0;
  outline: 0.5px solid;
  box-shadow: 0 -4px 24px rgb(0 0 0 / 14%);
  pointer-events: auto;
  transition: height 200ms ease-out;
  animation: slide-up 250ms ease-out;

  .grabber {
    position: absolute;
    top: -20px;
    left: calc(50% - 50px);
    width: 100px;
    height: 44px;
    opacity: 0;
    cursor: ns-resize;
  }
}

/* As on the phone, the Editor stays tappable beside a sheet. */
div:has(> .sheet),
div:has(> div > .sheet),
div:has(> div > div > .sheet) {
  pointer-events: none;
}

@keyframes slide-up {
  from {
    translate: 0 100%;
  }
}
