.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.field label,
legend {
  color: var(--muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

/* 16px or more, so that iOS does not zoom in on focus. */
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 9px 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--input);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  outline-offset: -1px;
}

.field select {
  padding-right: 30px;
  background: var(--input) url('../chevron.svg') no-repeat right 12px center;
  text-overflow: ellipsis;
  appearance: none;
}

.field textarea {
  resize: vertical;
}

.field input[type='file'] {
  padding: 20px 12px;
  border: 1px dashed var(--muted);
  color: var(--muted);
  font-size: 0.875rem;
  cursor: pointer;
}

::file-selector-button {
  min-height: 36px;
  margin-right: 12px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: var(--text);
  color: var(--background);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

::placeholder {
  color: var(--muted);
}

.field :is(input, select, textarea)[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field-error {
  color: var(--danger);
  font-size: 0.8125rem;
}

.field-row,
.field-grid {
  display: grid;
  gap: 16px 12px;
}

.field-row {
  grid-template-columns: repeat(auto-fit, minmax(150px, 1fr));
}

.field-grid {
  grid-template-columns: repeat(auto-fill, minmax(145px, 1fr));
}

fieldset {
  padding: 0;
  border: 0;
}

legend {
  padding: 0 0 6px;
}

.checkbox {
  display: flex;
  flex: none;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  cursor: pointer;
}

.checkbox input {
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}

.chip {
  position: relative;
  display: grid;
  place-items: center;
  min-width: 52px;
  min-height: 44px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--input);
  font-size: 0.875rem;
  font-weight: 600;
}

.chip input {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.chip:has(:checked) {
  border-color: var(--text);
  background: var(--text);
  color: var(--background);
}

.chip:has(:focus-visible) {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.button[aria-busy='true']::before {
  content: '';
  width: 12px;
  height: 12px;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}

@media (prefers-reduced-motion: reduce) {
  .button[aria-busy='true']::before {
    animation: none;
  }
}
