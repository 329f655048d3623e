body {
  margin: 0;
  background: #050506;
  color: #e8e8e8;
  font:
    15px/22px system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  gap: 48px;
  align-items: center;
  justify-content: center;
  min-height: 100vh;
}
iframe {
  width: 390px;
  height: min(844px, 100vh - 32px);
  border: 4px solid #26272a;
  border-radius: 28px;
}
aside {
  width: 280px;
}
h2 {
  margin-top: 28px;
  color: #a0a0a0;
  font-size: 11px;
  letter-spacing: 0.7px;
  text-transform: uppercase;
}
p {
  color: #a0a0a0;
}
label {
  display: block;
  margin: 6px 0;
}
button,
input[type='text'] {
  margin: 0 6px 8px 0;
  padding: 8px 14px;
  border: 1px solid #333;
  border-radius: 20px;
  background: #1e1e1e;
  color: inherit;
  font: inherit;
}
button:hover {
  border-color: #2ecc71;
  cursor: pointer;
}
