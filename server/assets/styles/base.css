:root {
  --background: #121212;
  --surface: #1e1e1e;
  --input: #252525;
  --border: #333;
  --text: #e8e8e8;
  --muted: #a0a0a0;
  --accent: #2ecc71;
  --on-accent: #0b1f14;
  --accent-text: #2ecc71;
  --warning: #f1c40f;
  --danger: #ff6b6b;
  --tint-strength: 14%;
  --accent-tint: color-mix(
    in srgb,
    var(--accent) var(--tint-strength),
    var(--surface)
  );
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #f6f8fa;
    --surface: #fff;
    --input: #f0f2f5;
    --border: #e1e4e8;
    --text: #1b1f23;
    --muted: #5f6873;
    --accent-text: #13773d;
    --warning: #8a6100;
    --danger: #c62f3e;
    --tint-strength: 11%;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  text-wrap: balance;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.0625rem;
}

h3 {
  font-size: 0.9375rem;
}

a {
  color: var(--accent-text);
}

ul {
  padding: 0;
  list-style: none;
}

strong {
  color: var(--text);
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.muted,
.caption {
  color: var(--muted);
}

.caption,
.eyebrow {
  font-size: 0.8125rem;
}

.eyebrow {
  color: var(--accent-text);
  font-weight: 600;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: currentColor;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  color: inherit;
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  text-decoration: none;
}

.brand img {
  width: 36px;
  border-radius: 10px;
}

.card {
  padding: clamp(16px, 2vw, 20px);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--tint, var(--surface));
}

details.card {
  padding-block: 0;
}

details.card[open] {
  padding-bottom: 20px;
}

summary {
  padding: 16px 24px 16px 0;
  background: url('../chevron.svg') no-repeat right center;
  list-style: none;
  font-size: 1rem;
  font-weight: 700;
  cursor: pointer;
}

/* Tones, for cards, banners, pills and buttons. */
.accent {
  --tone: var(--accent-text);
  --tint: var(--accent-tint);
}

.warning {
  --tone: var(--warning);
  --tint: color-mix(in srgb, #f1c40f var(--tint-strength), var(--surface));
}

.danger {
  --tone: var(--danger);
  --tint: color-mix(
    in srgb,
    var(--danger) var(--tint-strength),
    var(--surface)
  );
}

.banner {
  padding: 12px 16px;
  border-radius: 12px;
  background: var(--tint);
  color: var(--tone);
  font-weight: 500;
}

.banner :is(a, strong) {
  color: inherit;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid var(--tint, var(--border));
  border-radius: 999px;
  background: var(--tint, transparent);
  color: var(--tone, inherit);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}

.button:hover {
  border-color: var(--tone, var(--muted));
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.4;
  cursor: not-allowed;
}

.button.primary {
  border-color: var(--accent);
  background: var(--accent);
  color: var(--on-accent);
}

.button.large {
  min-height: 52px;
  font-size: 1.0625rem;
}
