.page {
  min-height: 100vh;
}

.top-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
  min-height: 69px;
  padding: 12px max(24px, calc(50% - 776px));
  border-bottom: 1px solid var(--line);
  background: var(--card);
}

.mark {
  width: 32px;
  height: 32px;
  background: var(--primary);
  mask: url('../../assets/mark.svg') center / contain no-repeat;
}

.unsaved {
  color: var(--warning);
  font-size: 14px;
  font-weight: 600;
}

main {
  display: grid;
  gap: 16px;
  max-width: 1600px;
  margin: 0 auto;
  padding: 24px;
}

.card {
  display: grid;
  gap: 16px;
  padding: 20px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: 0 1px 3px var(--shadow);
}

.welcome {
  max-width: 680px;
  margin: 8vh auto 0;
  padding: 32px;
}

.welcome ol {
  display: grid;
  gap: 8px;
  margin: 0;
  padding-left: 24px;
}

.drop-zone {
  display: grid;
  justify-items: center;
  gap: 12px;
  padding: 48px;
  border: 2px dashed var(--line);
  border-radius: 12px;
}

.workspace {
  display: grid;
  grid-template-columns: minmax(0, 1fr) clamp(360px, 32%, 480px);
  align-items: start;
  gap: 24px;
}

.workspace aside {
  display: grid;
  gap: 16px;
}

@media (width < 960px) {
  .workspace {
    grid-template-columns: minmax(0, 1fr);
  }
}

.month {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  gap: 4px;
}

.month > span {
  padding: 0 8px 4px;
}

.day {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  min-height: max(80px, 11vh);
  padding: 8px;
  font-size: 16px;
}

.dots {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}

.entry {
  display: grid;
  gap: 4px;
  padding-left: 12px;
  border-left: 4px solid;
}

.note {
  font-size: 14px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.marker {
  margin-right: auto;
  padding: 2px 8px;
  border: 1px solid var(--line);
  border-radius: 999px;
  color: var(--muted);
  font-size: 12px;
}

.print-frame {
  position: fixed;
  width: 0;
  height: 0;
  border: 0;
  visibility: hidden;
}
