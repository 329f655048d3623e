.rows {
  padding: 0;
}

.rows li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px;
}

.rows li + li {
  border-top: 1px solid var(--border);
}

.rows .checkbox {
  margin-inline: -12px -8px;
  padding: 12px;
}

.scrollable {
  max-height: 400px;
  overflow-y: auto;
}

.row-text {
  position: relative;
  flex: 1;
  min-width: 0;
}

.row-text a {
  color: inherit;
  text-decoration: none;
}

/* Makes the whole text block the link's target. */
.row-text a::after {
  content: '';
  position: absolute;
  inset: -4px 0;
}

.row-text a:hover {
  text-decoration: underline;
}

.thumbnail {
  flex: none;
  width: clamp(44px, 12vw, 56px);
  aspect-ratio: 1;
  margin-right: 2px;
  border-radius: 12px;
  object-fit: cover;
}

.pill {
  display: inline-block;
  flex: none;
  padding: 3px 10px;
  border-radius: 999px;
  background: var(--tint, var(--input));
  color: var(--tone, var(--muted));
  font-size: 0.8125rem;
  font-weight: 600;
}

.city-counts {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}

.city-counts a {
  display: grid;
  padding: 12px;
  border-radius: 12px;
  background: var(--tint, var(--input));
  color: var(--tone, var(--muted));
  font-size: 0.8125rem;
  font-weight: 500;
  text-decoration: none;
}

.city-counts a:hover {
  box-shadow: inset 0 0 0 1px;
}

.city-counts b,
.figures dd {
  color: var(--tone, var(--text));
  font-size: 1.75rem;
  font-weight: 800;
  white-space: nowrap;
}

.figures {
  display: flex;
  flex-wrap: wrap;
  gap: clamp(8px, 2vw, 16px);
}

.figures .card {
  flex: 1;
  padding-block: 12px;
  white-space: nowrap;
}

.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 48px;
  text-align: center;
}

.empty img {
  width: 120px;
  margin-bottom: 12px;
  border-radius: 24px;
  rotate: -5deg;
}

.empty .button {
  margin-top: 8px;
}

.segments {
  display: flex;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--input);
}

.segments a {
  padding: 8px 14px;
  border: 3px solid var(--input);
  border-radius: 999px;
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
}

.segments [aria-current='page'] {
  background: var(--text) padding-box;
  color: var(--background);
}

.lookup {
  position: relative;
}

.suggestions {
  position: absolute;
  z-index: 1;
  inset: 76px 0 auto;
  max-height: 280px;
  padding: 4px;
  border-color: var(--muted);
  overflow-y: auto;
  box-shadow: 0 12px 32px #0005;
}

.suggestions:empty {
  display: none;
}

.suggestions button {
  display: grid;
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 0;
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
  text-align: left;
  outline-offset: -2px;
  cursor: pointer;
}

.suggestions button:hover {
  background: var(--input);
}

blockquote {
  padding: 12px 16px;
  border-radius: 4px 16px 16px;
  background: var(--input);
  white-space: pre-wrap;
}

blockquote,
.reported-photo {
  align-self: start;
  max-width: 100%;
}

.reported-photo {
  max-height: 320px;
  border-radius: 12px;
}

.single-line {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
