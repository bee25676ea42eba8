import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { SheetContent } from '../layout/SheetContent';

/** A list of actions or values, of which the user picks one. */
export function OptionsDialog({
  title,
  message,
  options,
  selectedValue,
  onAnswer,
}) {
  return (
    <SheetContent title={title} message={message}>
      <ListCard>
        {options.map((option, index) => {
          const isSelected =
            selectedValue !== undefined && option.value === selectedValue;
          return (
            <ListRow
              key={index}
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              tone={option.tone}
              leading={
                option.leading ??
                (option.avatarName && (
                  <Avatar name={option.avatarName} tone="accent" />
                ))
              }
              isDestructive={option.isDestructive}
              trailing={isSelected && <Icon name="check" color="primary" />}
              aria-label={[
                option.label,
                option.description,
                isSelected && 'selected',
              ]
                .filter(Boolean)
                .join(', ')}
              hasChevron={false}
              onPress={() => onAnswer(option.value)}
            />
          );
        })}
      </ListCard>
    </SheetContent>
  );
}
