.panel {
  font: 15px Barlow-Regular;
  color: var(--textPrimary);
  accent-color: var(--accent);

  h1,
  h2,
  p {
    margin: 0;
  }
  h1 {
    flex: 1;
    font: 22px Barlow-Bold;
  }
  h2 {
    font: 12px Barlow-SemiBold;
    letter-spacing: 1px;
    text-transform: uppercase;
    color: var(--textMuted);
  }
  p {
    color: var(--textSecondary);
    overflow-wrap: anywhere;
  }
  strong {
    font: 15px Barlow-SemiBold;
  }
  a {
    color: var(--accent);
  }
  img {
    display: block;
    width: 96px;
    border-radius: 8px;
  }
  progress {
    width: 100%;
  }

  iframe {
    width: 100%;
    height: 440px;
    margin-top: 8px;
    border: 0;
    border-radius: 8px;
  }
  summary {
    line-height: 30px;
    cursor: pointer;
  }
  summary button {
    float: right;
  }

  header,
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
  }

  section {
    display: grid;
    gap: 8px;
    padding: 14px 16px;
    border: 1px solid var(--surfaceRaised);
    border-radius: 16px;
    background: var(--surface);
  }

  input[type='checkbox'] {
    width: 18px;
    height: 18px;
    margin: 0;
  }

  button,
  select {
    padding: 6px 12px;
    border: 1px solid var(--border);
    border-radius: 999px;
    font: 14px Barlow-SemiBold;
    white-space: nowrap;
    color: inherit;
    background: var(--surfaceRaised);
    cursor: pointer;
  }

  button.primary {
    color: var(--textOnAccent);
    background: var(--accent);
  }

  .buttons,
  .files {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .panel-content {
    display: grid;
    align-content: start;
    gap: 12px;
    box-sizing: border-box;
    width: 370px;
    height: min(864px, 100vh - 20px);
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .panel-toggle {
    display: none;
  }

  @media (max-width: 819px) {
    .panel-toggle {
      display: block;
      position: fixed;
      z-index: 2;
      top: 42%;
      right: 0;
      padding: 10px 0;
      border-radius: 8px 0 0 8px;
      font-size: 12px;
      writing-mode: vertical-rl;
      opacity: 0.7;
    }

    .panel-content {
      position: fixed;
      z-index: 1;
      inset: 0;
      width: auto;
      height: auto;
      padding: 16px 20px;
      background: var(--background);
    }

    &[data-open='false'] .panel-content {
      display: none;
    }
  }
}
