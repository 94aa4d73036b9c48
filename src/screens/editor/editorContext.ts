import {createContext, useContext} from 'react';
import {createSelectorHook, type ReactReduxContextValue} from 'react-redux';
import type {EditorState, EditorStore} from './editorStore';

export const EditorContext = createContext<ReactReduxContextValue | null>(null);

export const useEditorSelector = createSelectorHook(EditorContext).withTypes<EditorState>();

/** For callbacks, which change the fields or read them without subscribing. */
export const useEditorStore = () => useContext(EditorContext)?.store as EditorStore;
