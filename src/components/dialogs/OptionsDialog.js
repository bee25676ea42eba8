import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';
import { ListCard } from '../common/ListCard';
import { ListRow } from '../common/ListRow';
import { PressGuard } from '../common/PressGuard';
import { SheetContent } from '../layout/SheetContent';

/** A list of actions or values, of which the user picks one. `isGuarded` ignores the second tap of a double tap. */
export function OptionsDialog({
  title,
  message,
  options,
  selectedValue,
  isGuarded = false,
  onAnswer,
}) {
  return (
    <SheetContent title={title} message={message}>
      <PressGuard isInitiallyGuarded={isGuarded}>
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
      </PressGuard>
    </SheetContent>
  );
}
