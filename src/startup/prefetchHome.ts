import {getWeekStart, toLocalDate} from '../domain/plan/planDates';
import {HOME_CATEGORIES} from '../domain/recipe/recipe';
import type {AppStore} from '../redux/createStore';
import {favoriteApi} from '../redux/endpoints/favoriteEndpoints';
import {planApi} from '../redux/endpoints/planEndpoints';
import {recipeApi} from '../redux/endpoints/recipeEndpoints';

const UNSUBSCRIBED = {subscribe: false};

/** Reads what the top of Home shows, so that it appears in one render and nothing jumps. Never rejects. */
export const prefetchHome = ({dispatch}: AppStore) =>
  Promise.all([
    dispatch(recipeApi.endpoints.getCatalogMeta.initiate(undefined, UNSUBSCRIBED)),
    dispatch(recipeApi.endpoints.getMainCourses.initiate(undefined, UNSUBSCRIBED)),
    dispatch(recipeApi.endpoints.getCategoryRecipes.initiate(HOME_CATEGORIES[0], UNSUBSCRIBED)),
    dispatch(planApi.endpoints.getWeekPlan.initiate(getWeekStart(toLocalDate(new Date())), UNSUBSCRIBED)),
    dispatch(favoriteApi.endpoints.getFavorites.initiate(undefined, UNSUBSCRIBED)),
  ]);
