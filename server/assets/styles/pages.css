.site-header {
  padding: clamp(12px, 4vh - 12px, 40px) 16px;
  text-align: center;
}

.site-footer {
  margin-top: auto;
  padding: 32px 16px 24px;
  text-align: center;
}

.site-footer a {
  display: inline-block;
  padding: 13px 4px;
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}

.site-footer nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: clamp(4px, 1.5vw, 16px);
}

.site-footer a:hover {
  color: var(--text);
}

.poster-card {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

main.poster-card {
  width: min(420px, 100% - 32px);
  margin: 0 auto;
}

.poster-card > img {
  display: block;
  width: 100%;
  aspect-ratio: 5/3;
  max-height: 30vh;
  object-fit: cover;
}

.poster-card > div {
  padding: clamp(16px, 5vw, 24px);
}

.poster-card .eyebrow + h1 {
  margin-top: -12px;
}

.poster-card h1 + p {
  margin-top: -8px;
}

.facts {
  display: grid;
  gap: 8px;
  font-weight: 600;
}

.facts li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.facts .icon {
  width: 36px;
  height: 36px;
  padding: 9px;
  border-radius: 12px;
  background: var(--input);
}

.code-box {
  padding: 16px 12px;
  border-radius: 16px;
  background: var(--input);
  text-align: center;
}

.code {
  margin-top: 4px;
  font:
    700 1.625rem ui-monospace,
    monospace;
  letter-spacing: 0.06em;
  user-select: all;
}

.article {
  display: grid;
  gap: 12px;
  width: min(660px, 100% - 32px);
  margin: 16px auto 0;
  font-size: 1rem;
  line-height: 1.6;
}

.article h1 {
  margin-bottom: 8px;
  font-size: 2.125rem;
}

.article h2 {
  margin-top: 20px;
  font-size: 1.375rem;
  font-weight: 800;
  line-height: 1.25;
}
