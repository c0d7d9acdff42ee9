/** `message` is shown to the cook. */
export type Refusal = { status: 'refused'; message: string };

export type EditResult<Value> = { status: 'edited'; value: Value } | Refusal;

export function acceptEdit<Value>(value: Value): EditResult<Value> {
  return { status: 'edited', value };
}

export function refuseEdit(message: string): Refusal {
  return { status: 'refused', message };
}
