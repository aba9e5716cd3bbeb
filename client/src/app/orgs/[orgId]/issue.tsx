export { IssueScreen as default } from '@/features/issuing/issue-screen';
