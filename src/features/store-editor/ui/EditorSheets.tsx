import type {ReactElement} from 'react';

import {StoreNameSheet} from '@/entities/store/ui/StoreNameSheet';

import {getProblemElementId} from '../model/describeProblem';
import type {StoreEditorModel} from '../model/useStoreEditorScreen';
import {AisleColorSheet} from './AisleColorSheet';
import {AisleRowSheet} from './AisleRowSheet';
import {AisleSheet} from './AisleSheet';
import {ElementListSheet} from './ElementListSheet';
import {LeaveSheet} from './LeaveSheet';
import {ProblemsSheet} from './ProblemsSheet';
import {SavedSheet} from './SavedSheet';
import {StoreDetailsSheet} from './StoreDetailsSheet';

export function EditorSheets({
  model,
}: {
  model: StoreEditorModel;
}): ReactElement | undefined {
  const {editor, commands, sheet, openSheet, closeSheet} = model;
  const aisle = model.selection?.aisle;

  switch (sheet?.name) {
    case 'aisle':
      return (
        aisle && (
          <AisleSheet
            aisle={aisle}
            onChange={values => commands.changeAisle(aisle, values)}
            onChooseColor={() =>
              openSheet({name: 'color', previousSheet: sheet})
            }
            onClose={closeSheet}
          />
        )
      );
    case 'color':
      return (
        aisle && (
          <AisleColorSheet
            aisle={aisle}
            onChange={color => commands.changeAisle(aisle, {color})}
            onClose={() => openSheet(sheet.previousSheet)}
          />
        )
      );
    case 'row':
      return (
        <AisleRowSheet
          store={editor.draft}
          onAdd={aisles => {
            closeSheet();
            commands.addAisles(aisles);
          }}
          onClose={closeSheet}
        />
      );
    case 'details':
      return (
        <StoreDetailsSheet
          store={editor.draft}
          onChange={commands.setStoreDetails}
          onClose={closeSheet}
        />
      );
    case 'elements':
      return (
        <ElementListSheet
          store={editor.draft}
          selectedId={editor.selectedId}
          onSelect={element => {
            closeSheet();
            if (element.aisle) {
              editor.pressAisle(element.aisle);
            } else {
              editor.selectElement(element.id);
            }
          }}
          onClose={closeSheet}
        />
      );
    case 'problems':
      return (
        <ProblemsSheet
          problems={model.problems}
          onSelect={problem => {
            closeSheet();
            editor.selectElement(getProblemElementId(problem));
          }}
          onClose={closeSheet}
        />
      );
    case 'storeName':
      return (
        <StoreNameSheet
          title="Name your store"
          name={editor.draft.name}
          submitLabel="Save store"
          onSubmit={name => {
            commands.setStoreDetails(name, editor.draft);
            model.saveDraft(sheet.onSaved);
          }}
          onClose={closeSheet}
        />
      );
    case 'saved':
      return <SavedSheet model={model} />;
    case 'leave':
      return (
        <LeaveSheet
          onSave={() => model.saveDraft(() => model.leaveEditor(sheet.action))}
          onKeepDraft={() => model.leaveEditor(sheet.action)}
          onDiscard={() => model.discardAndLeave(sheet.action)}
          onClose={closeSheet}
        />
      );
    default:
      return undefined;
  }
}
