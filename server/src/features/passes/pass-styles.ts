import { size } from '@fishing-permits/domain/tokens';
import { css, type Html } from '../../pages/html.ts';

export const passStyles: Html = css`
  .columns {
    max-width: 440px;
    margin: auto;
  }
  .columns,
  .more {
    gap: var(--space-xl);
  }
  .pass {
    border-radius: var(--radius-sheet);
  }
  .pass header {
    display: flex;
    flex-wrap: wrap;
    align-items: start;
    justify-content: space-between;
    gap: var(--space-sm);
    padding: var(--space-lg) var(--space-lg) var(--space-sm);
  }
  .pass header,
  .water-line {
    background: var(--accent);
    color: var(--onAccent);
  }
  .over header,
  .over .water-line {
    background: var(--separator);
    color: var(--text);
  }
  .pass hgroup p {
    color: inherit;
  }
  .water-line {
    display: block;
    width: 100%;
    height: 11px;
    margin: -1px 0;
    fill: var(--surface);
  }
  .face {
    gap: var(--space-sm);
    padding: var(--space-lg);
  }
  .centered {
    text-align: center;
    font-variant-numeric: tabular-nums;
  }
  .tear {
    height: 20px;
    margin: 0 calc(-1 * var(--space-lg));
    border: 0;
    background:
      radial-gradient(circle at 0, var(--background) 9.5px, transparent 10px),
      radial-gradient(circle at 100%, var(--background) 9.5px, transparent 10px),
      linear-gradient(var(--separator) 0 0) center / calc(100% - 36px) 1px no-repeat;
  }
  .period {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(min(8.75rem, 100%), 1fr));
    gap: var(--space-md);
  }
  @media (min-width: ${size.wideWindow}px) {
    .columns {
      grid-template-columns: 400px minmax(0, 1fr);
      max-width: none;
    }
  }
`;
