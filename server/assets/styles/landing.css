.container {
  width: min(1080px, 100% - 32px);
  margin-inline: auto;
}

/* The hero and the city list use the ember poster palette in both colour schemes. */
.hero {
  padding: 16px 0 clamp(170px, 19vw, 250px);
  background:
    url('../skyline.svg') repeat-x center bottom -1px / auto
      clamp(120px, 16vw, 200px),
    url('../stars.svg') repeat-x center top,
    linear-gradient(#1b0733, #43106b 58%, #f5456b 88%, #ffa63d);
  color: #fff;
}

.hero nav {
  --border: #ffffff4d;
  display: flex;
  justify-content: space-between;
}

.hero-body {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(420px, 100%), 1fr));
  align-items: center;
  gap: 40px;
  margin-top: clamp(32px, 6vw, 72px);
}

.hero h1 {
  font-size: clamp(2.125rem, 5vw, 3.875rem);
  line-height: 1.05;
}

.hero p {
  color: #ffebc2;
  font-size: clamp(1.0625rem, 2vw, 1.375rem);
}

.hero-stores {
  --tint: var(--accent);
  --tone: var(--on-accent);
  margin-top: 12px;
}

.hero-stores .button {
  flex: 1;
}

.hero-posters {
  display: grid;
  place-items: center;
}

.hero-posters img {
  position: relative;
  grid-area: 1/1;
  width: min(42%, 220px);
  aspect-ratio: 3/4;
  border-radius: 24px;
  box-shadow: 0 16px 40px #1b073399;
  object-fit: cover;
}

.hero-posters img:nth-child(1) {
  transform: translate(-62%, 6%) rotate(-10deg) scale(0.84);
}

.hero-posters img:nth-child(2) {
  transform: translate(62%, 6%) rotate(10deg) scale(0.84);
}

.cities {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 8px clamp(32px, 6vw, 72px);
  padding: 16px 24px 32px;
  background: #1b0733;
  color: #ffebc2;
  font-size: 1.0625rem;
  font-weight: 700;
}

.section {
  margin-top: clamp(40px, 6vw, 72px);
}

.section h2 {
  margin-bottom: 24px;
  font-size: clamp(1.75rem, 4vw, 2.125rem);
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.02em;
}

.section h3 {
  margin-bottom: 4px;
  font-size: 1.0625rem;
}

.features {
  display: grid;
  gap: 16px;
}

.principles {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 24px 40px;
  margin-bottom: 24px;
}

.principles div {
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

@media (min-width: 560px) {
  .features {
    grid-template-columns: repeat(2, 1fr);
  }
}

@media (min-width: 980px) {
  .features {
    grid-template-columns: repeat(4, 1fr);
  }
}
