@import '../fonts.css';

body {
  margin: 0;
  background: #dbd7cb;
  color: #1c2522;
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px;
  padding: 24px;
}
iframe {
  position: sticky;
  top: 24px;
  width: 390px;
  height: min(844px, 100vh - 96px);
  border: solid #1c2522;
  border-width: 24px 10px;
  border-radius: 32px;
  background: #f7f4ee;
}
aside {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  flex: 1 1 300px;
  gap: 12px;
  max-width: 760px;
}
section {
  padding: 16px;
  border-radius: 20px;
  background: #fff;
}
h2 {
  margin: 0 0 8px;
  font:
    18px Fraunces-SemiBold,
    serif;
}
p {
  margin: 8px 0;
}
ul {
  max-height: 220px;
  margin: 0;
  padding: 0;
  overflow: auto;
  list-style: none;
}
li {
  padding: 6px 0;
  border-top: 1px solid #e7e1d5;
  overflow-wrap: anywhere;
}
small {
  display: block;
  color: #59625d;
  white-space: pre-line;
}
label {
  display: block;
  margin: 6px 0;
}
button {
  margin: 2px 6px 2px 0;
  padding: 6px 10px;
  border: 0;
  border-radius: 10px;
  background: #e1efea;
  color: #0a4a40;
  font: inherit;
  cursor: pointer;
}
a {
  color: #0b5d50;
}
