.card {
  padding: 16px;
  border-radius: 20px;
  background: white;

  h2 {
    margin: 0;
    font: 16px/22px Rubik-SemiBold;
  }

  > p {
    margin: 0 0 10px;
    color: var(--text-secondary);
    font-size: 13px;
  }

  > [role='alert'] {
    color: #a81e16;
  }
}

.buttonGroup {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
  margin: 0;
  padding: 0;
  border: 0;

  button {
    min-height: 44px;
    border: 0;
    border-radius: 12px;
    background: #e1f3ee;
    color: #066450;
    font: 14px/18px Rubik-Medium;
    cursor: pointer;
    transition: background 150ms;

    &:hover {
      background: #cdebe2;
    }

    &:active {
      background: #b5e0d3;
    }

    &:disabled {
      background: var(--control-background);
      color: #74878b;
      cursor: not-allowed;
    }
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 0;
  cursor: pointer;

  select {
    width: 132px;
    height: 40px;
    padding: 0 8px;
    border: 0;
    border-radius: 10px;
    background: var(--control-background);
    color: inherit;
    font: inherit;
    text-transform: capitalize;
    cursor: inherit;
  }

  input {
    width: 40px;
    height: 24px;
    margin: 0;
    padding: 3px;
    border-radius: 12px;
    background: #aebcbf;
    appearance: none;
    cursor: inherit;
    transition: background 150ms;

    &::before {
      content: '';
      display: block;
      width: 18px;
      height: 18px;
      border-radius: 50%;
      background: white;
      transition: translate 150ms;
    }

    &:checked {
      background: var(--primary);
    }

    &:checked::before {
      translate: 16px;
    }
  }
}
