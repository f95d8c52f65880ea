@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  src: url('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf');
}

:root {
  color-scheme: light dark;
  accent-color: var(--primary);
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 Inter,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

h1,
h2,
h3,
p {
  margin: 0;
}

h1,
h3 {
  font-size: 18px;
}

h2 {
  font-size: 24px;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

.muted {
  color: var(--muted);
  font-size: 14px;
  font-weight: 400;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row:empty {
  display: none;
}

.row.wrap {
  flex-wrap: wrap;
}

.row.end {
  justify-content: flex-end;
}

.fill {
  flex: 1;
  overflow-wrap: anywhere;
}
