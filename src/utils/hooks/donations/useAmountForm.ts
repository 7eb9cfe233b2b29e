import {zodResolver} from '@hookform/resolvers/zod';
import {parseTypedInteger} from '@michikusa/core/rules/typedText';
import {useEffect} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {createAmountFormSchema} from '../../validation/amountForm';

/** A form for 1 to `maxAmount` points or tickets. `amount` is undefined while the text is invalid. */
export function useAmountForm(maxAmount: number, defaultText = '') {
  const schema = createAmountFormSchema(maxAmount);
  const {control, setValue, trigger, formState} = useForm({
    resolver: zodResolver(schema),
    defaultValues: {amount: defaultText},
    mode: 'onChange',
  });
  const text = useWatch({control, name: 'amount'});

  // Typing validates by itself; a chosen preset and a refreshed `maxAmount` do not.
  useEffect(() => {
    if (text !== '') {
      void trigger();
    }
  }, [text, maxAmount, trigger]);

  return {
    control,
    amount: schema.safeParse({amount: text}).data?.amount,
    isOverMax: (parseTypedInteger(text) ?? 0) > maxAmount,
    hasTypedText: formState.dirtyFields.amount === true,
    setAmount: (amount: number) => setValue('amount', String(amount)),
  };
}

export type AmountForm = ReturnType<typeof useAmountForm>;
