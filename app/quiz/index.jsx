export { QuizMenuScreen as default } from '@/components/quiz/QuizMenuScreen';
