:root {
  --tab-bar-height: 0px;
  scroll-padding-bottom: calc(var(--tab-bar-height) + 96px);
}

.console {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: min(1120px, 100%);
  margin: 0 auto;
  padding: clamp(16px, 3vw, 32px);
  padding-bottom: calc(var(--tab-bar-height) + 24px);
}

.console h1 + p {
  margin-top: 4px;
}

.sidebar {
  display: flex;
  justify-content: space-between;
  padding: 8px 16px;
  background: var(--surface);
  box-shadow: 0 0 0 1px var(--border);
}

.sidebar nav a {
  position: relative;
  display: flex;
  align-items: center;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}

.sidebar nav a:hover {
  color: var(--text);
}

.sidebar nav a[aria-current='page'] {
  color: var(--accent-text);
}

.badge {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 999px;
  background: var(--danger);
  color: var(--surface);
  font-size: 0.6875rem;
  line-height: 20px;
  text-align: center;
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.columns,
.city-grid {
  display: grid;
  gap: 16px;
}

.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(360px, 100%), 1fr));
}

.city-grid {
  grid-template-columns: repeat(auto-fill, minmax(min(290px, 100%), 1fr));
}

.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.filters > * {
  flex: 1 1 130px;
}

.filters > :first-child {
  flex: 3 1 260px;
}

.filters .button {
  min-height: 46px;
  background: var(--surface);
}

.action-bar {
  position: sticky;
  bottom: calc(var(--tab-bar-height) + 8px);
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  padding: 8px;
  border-radius: 30px;
  box-shadow: 0 4px 24px #0004;
}

.selection-bar,
.stale-preview-only,
[data-dirty] ~ form .current-preview-only {
  display: none;
}

.rows:has(:checked) + .selection-bar,
[data-dirty] ~ form .stale-preview-only {
  display: flex;
}

.confirmation {
  width: min(400px, 100% - 16px);
  margin: auto;
  padding: 24px;
  border-radius: 24px;
  color: inherit;
}

.confirmation::backdrop {
  background: #0009;
}

@media (width < 860px) {
  :root {
    --tab-bar-height: 64px;
  }

  .sidebar nav {
    position: fixed;
    z-index: 2;
    inset: auto 0 0;
    display: flex;
    height: var(--tab-bar-height);
    border-top: 1px solid var(--border);
    background: var(--surface);
  }

  .sidebar nav a {
    flex: 1;
    flex-direction: column;
    justify-content: center;
    gap: 2px;
    font-size: 0.6875rem;
  }

  .sidebar .icon {
    width: 56px;
    height: 30px;
    padding: 5px;
    border-radius: 999px;
  }

  .sidebar [aria-current='page'] .icon {
    background: var(--accent-tint);
  }

  .badge {
    position: absolute;
    top: 4px;
    left: 55%;
  }

  .sidebar .caption,
  .wide-only {
    display: none;
  }

  .action-bar .button {
    flex: auto;
    padding: 0 12px;
  }

  .confirmation {
    margin-bottom: 8px;
  }
}

@media (width >= 860px) {
  body {
    padding-left: 224px;
  }

  .sidebar {
    position: fixed;
    inset: 0 auto 0 0;
    flex-direction: column;
    gap: 24px;
    width: 224px;
    padding: 28px 16px 20px;
    overflow-y: auto;
  }

  .sidebar nav {
    flex: 1;
  }

  .sidebar nav a {
    gap: 12px;
    min-height: 44px;
    margin-bottom: 4px;
    padding: 0 12px;
    border-radius: 12px;
  }

  .sidebar [aria-current='page'] {
    background: var(--accent-tint);
  }

  .sidebar form {
    display: grid;
    gap: 8px;
    text-align: center;
  }

  .badge {
    margin-left: auto;
  }

  .action-bar {
    align-self: end;
  }
}
