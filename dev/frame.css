.dev-panel {
  display: none;
}
.lock-notice {
  position: fixed;
  inset: 40% 24px auto;
  font: 16px system-ui;
  text-align: center;
}

@media (min-width: 800px) {
  html {
    height: 100%;
    display: flex;
    align-items: center;
    justify-content: center;
    overflow: hidden;
    background: #e9ecef;
  }
  /* The transform makes the body the containing block of dialogs, which are position: fixed. */
  html body {
    width: 390px;
    height: min(844px, 100% - 48px);
    margin-right: 352px;
    overflow: visible;
    transform: translateZ(0);
    border: 10px solid #212529;
    border-radius: 34px;
  }
  #root {
    overflow: hidden;
    border-radius: 24px;
  }
  .dev-panel {
    display: grid;
    gap: 16px;
    position: absolute;
    top: 0;
    left: calc(100% + 42px);
    width: 320px;
    font: 14px system-ui;
    color: #212529;
  }
  .dev-panel h2,
  .dev-panel h3,
  .dev-panel pre {
    margin: 0;
    white-space: pre-wrap;
  }
  .dev-panel label {
    display: flex;
    justify-content: space-between;
  }
}
