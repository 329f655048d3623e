body {
  margin: 0;
  min-height: 100vh;
  display: grid;
  place-items: center;
  background: #121212;
  color: #e8e8e8;
  font:
    15px/22px system-ui,
    sans-serif;
}
.card {
  box-sizing: border-box;
  width: min(420px, 100% - 32px);
  padding: 32px 24px;
  border: 1px solid #333;
  border-radius: 24px;
  background: #1e1e1e;
  text-align: center;
}
.mark {
  width: 72px;
  border-radius: 16px;
}
h1 {
  font-size: 28px;
  line-height: 32px;
  overflow-wrap: anywhere;
}
p {
  color: #a0a0a0;
}
.button {
  display: block;
  margin: 12px 0;
  padding: 15px;
  border: 1px solid #333;
  border-radius: 26px;
  color: inherit;
  font-weight: 700;
  text-decoration: none;
}
.button.primary {
  border: 0;
  background: #2ecc71;
  color: #0b1f14;
}
.code {
  color: inherit;
  font: 700 28px monospace;
  user-select: all;
}
