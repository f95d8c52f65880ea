import { Alert } from 'react-native';

export interface Question {
  title: string;
  message: string;
  yes: string;
  no: string;
  isDestructive?: boolean;
}

export interface Dialogs {
  confirm(question: Question): Promise<boolean>;
}

export const nativeDialogs: Dialogs = {
  confirm: ({ title, message, yes, no, isDestructive }) =>
    new Promise((resolve) => {
      Alert.alert(
        title,
        message,
        [
          { text: no, style: 'cancel', onPress: () => resolve(false) },
          {
            text: yes,
            style: isDestructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ],
        { cancelable: true, onDismiss: () => resolve(false) },
      );
    }),
};
